export function takeWholeWidth(): () => void {
  const page = document.documentElement;
  page.setAttribute('data-whole-width', '');
  return () => page.removeAttribute('data-whole-width');
}
