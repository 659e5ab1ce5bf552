import {transformAsync} from '@babel/core';

/**
 * Without this Babel plugin, animations silently do nothing. Babel is slow, so
 * it sees only the app's files that can hold a worklet.
 */
export function worklets({source}) {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: `${source}/**/*.{ts,tsx}`,
        code: /react-native-(reanimated|gesture-handler|worklets)/,
      },
      async handler(text, filename) {
        const {code, map} = await transformAsync(text, {
          filename,
          cwd: source,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {plugins: ['typescript', 'jsx']},
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
        });
        return {code, map};
      },
    },
  };
}
