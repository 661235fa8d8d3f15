export function BlankScreen() {
  return null;
}
