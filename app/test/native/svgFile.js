// What an imported .svg file is under Jest: a component that draws nothing.
export default 'SvgFile';
