/** SVG fragments in the 400 × 300 coordinate system of the sample photos. */

const CARTON_WIDTH = 100;
const CARTON_HEIGHT = 76;
const BAR_WIDTHS = [1, 0.5, 1.5, 0.5, 1, 0.5, 0.5, 1.5, 1, 0.5, 1, 1.5];

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
}

export function drawGroup(transform: string, children: string[]): string {
  return `<g transform="${transform}">${children.join('')}</g>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawLabel(x: number, y: number): string {
  return drawGroup(`translate(${x} ${y})`, [
    drawRectangle(0, 0, 30, 19, '#F8F5EE'),
    drawRectangle(3, 3, 14, 1.5, '#8A837B'),
    ...BAR_WIDTHS.map((width, index) => drawRectangle(3 + index * 2, 7, width, 9, '#2A2320')),
  ]);
}

export function drawCarton(x: number, y: number, fill = '#CDA265'): string {
  return drawGroup(`translate(${x} ${y})`, [
    `<rect width="${CARTON_WIDTH}" height="${CARTON_HEIGHT}" fill="${fill}" stroke="#8F6A38"/>`,
    drawRectangle(0.5, 0.5, CARTON_WIDTH - 1, 4, '#FFFFFF22'),
    drawRectangle(44, 0.5, 12, 28, '#E6D2A6'),
    drawLabel(9, 46),
    '<path d="M78 66v-12m-3 4 3-4 3 4m7 8v-12m-3 4 3-4 3 4" fill="none" stroke="#6B4A22"/>',
  ]);
}

export function drawCrushedCarton(x: number, y: number): string {
  return drawGroup(`translate(${x} ${y})`, [
    '<path d="M3 6 48 10 70 22 103 20 97 44 104 58 100 76H0L5 42z" fill="#B98A4A" stroke="#7A5628"/>',
    '<path d="M48 10 70 22 103 20 97 44 74 56 62 36 46 42 36 24z" fill="#5E3F1C"/>',
    '<path d="M36 24 48 10 62 36 46 42z" fill="#8F6733"/>',
    '<path d="M74 56 97 44 104 58 84 66z" fill="#D4AC70"/>',
    '<path d="M5 42 28 38 46 42M62 36 58 60 66 76M84 66 88 76" fill="none" stroke="#8A6330"/>',
    '<path d="M40 9 51 12 47 30 41 26 36 31z" fill="#E6D2A6"/>',
    drawGroup('rotate(7 24 56)', [drawLabel(11, 48)]),
  ]);
}

export function drawPallet(x: number, y: number): string {
  return drawGroup(`translate(${x} ${y})`, [
    '<ellipse cx="110" cy="27" rx="126" ry="6" fill="#00000033"/>',
    repeatShape(3, (index) => drawRectangle(4 + index * 93, 7, 26, 14, '#A98250')),
    drawRectangle(0, 0, 220, 8, '#DDBC84'),
    drawRectangle(0, 20, 220, 6, '#CFAB72'),
  ]);
}

export function drawRack(x: number, width: number): string {
  const drawUpright = (uprightX: number): string =>
    drawRectangle(uprightX, 0, 18, 262, '#27488F') +
    repeatShape(16, (index) => drawRectangle(uprightX + 7, 8 + index * 16, 4, 7, '#172C5B'));
  return drawUpright(x) + drawUpright(x + width - 18) + drawRectangle(x, 34, width, 15, '#E2711D');
}

export function drawRoom(floorY: number): string {
  return (
    drawRectangle(0, 0, 400, floorY, '#566270') +
    repeatShape(20, (index) => drawRectangle(index * 20, 0, 1, floorY, '#4C5764')) +
    drawRectangle(0, floorY, 400, 300 - floorY, '#94928D')
  );
}
