import {
  drawCarton,
  drawCrushedCarton,
  drawGroup,
  drawPallet,
  drawRack,
  drawRectangle,
  drawRoom,
  repeatShape,
} from './shapes.js';

const palletScene = [
  drawRoom(240),
  drawRectangle(0, 286, 400, 5, '#E8C53A'),
  drawRack(36, 328),
  drawPallet(90, 244),
  drawCarton(99, 168, '#C39657'),
  drawCarton(201, 168),
  drawCarton(99, 92, '#D4AB6F'),
  drawCrushedCarton(201, 92),
];

const cartonScene = [drawGroup('rotate(-3 200 150) scale(2.3) translate(-155 -75)', palletScene)];

const spillScene = [
  drawRoom(170),
  '<path d="M300 170h6l94 86v14z" fill="#E8C53A"/>',
  drawGroup('translate(14 96) scale(0.5)', [
    drawPallet(0, 152),
    drawCarton(9, 76),
    drawCarton(111, 76, '#C39657'),
    drawCarton(60, 0, '#D4AB6F'),
  ]),
  '<path d="M150 214c-50 4-96 16-84 34s56 8 78 22 92 12 100-8-30-18-24-32-34-19-70-16z" fill="#33302B"/>',
  '<path d="M96 240c14-8 34-10 52-10m22 34c16 3 36 2 48-3" fill="none" stroke="#77827F" stroke-width="2" stroke-linecap="round"/>',
  '<rect x="146" y="116" width="72" height="108" rx="7" fill="#27488F"/>',
  repeatShape(3, (index) => drawRectangle(144, 122 + index * 46, 76, 4, '#1B346C')),
  '<path d="m182 134 13 13-13 13-13-13z" fill="#F8F5EE" stroke="#BE123C" stroke-width="2"/>',
  '<path d="M200 186c5 12 2 26 6 40h-12c4-14 2-28 6-40z" fill="#33302B"/>',
  '<ellipse cx="304" cy="262" rx="38" ry="5" fill="#00000033"/>',
  '<path d="M298 168h12l20 86h-52z" fill="#F06A1D"/>',
  '<path d="M292 194h24l5 22h-34z" fill="#F8F5EE"/>',
  drawRectangle(270, 253, 68, 8, '#C9530F'),
];

const dockScene = [
  drawRoom(232),
  drawRectangle(66, 24, 268, 208, '#23211F'),
  drawRectangle(82, 38, 236, 194, '#7D7A73'),
  '<path d="M82 232l50-44h136l50 44z" fill="#5B4E3E"/>',
  drawRectangle(132, 70, 136, 118, '#484540'),
  repeatShape(3, (index) => drawRectangle(82, 38 + index * 12, 236, 11, '#C9CDD1')),
  drawRectangle(66, 232, 268, 10, '#E8C53A'),
  repeatShape(11, (index) => `<path d="M${76 + index * 24} 232h12l-8 10h-12z" fill="#23211F"/>`),
  drawGroup('translate(128 108) scale(0.65)', [
    drawPallet(0, 152),
    drawCarton(9, 76, '#C39657'),
    drawCarton(116, 76),
    drawGroup('rotate(-7 30 76)', [drawCarton(22, 2, '#D4AB6F')]),
  ]),
  '<ellipse cx="286" cy="282" rx="46" ry="4" fill="#00000033"/>',
  drawGroup('translate(248 224) scale(0.75)', [drawCrushedCarton(0, 0)]),
  repeatShape(2, (index) => drawRectangle(34 + index * 318, 176, 14, 84, '#E8C53A')),
];

function drawPhoto(shapes: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 400 300">
    <radialGradient id="vignette" r="0.75">
      <stop offset="0.55" stop-opacity="0"/><stop offset="1" stop-opacity="0.3"/>
    </radialGradient>
    ${shapes.join('')}${drawRectangle(0, 0, 400, 300, 'url(#vignette)')}
  </svg>`;
}

export const SVG_BY_PHOTO_NAME = {
  pallet: drawPhoto(palletScene),
  carton: drawPhoto(cartonScene),
  spill: drawPhoto(spillScene),
  dock: drawPhoto(dockScene),
};

export type SamplePhotoName = keyof typeof SVG_BY_PHOTO_NAME;
