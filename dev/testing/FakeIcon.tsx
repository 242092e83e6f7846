/** Icons are hidden from screen readers, and their SVG trees would make up much of each render. */
export default function FakeIcon() {
  return null;
}
