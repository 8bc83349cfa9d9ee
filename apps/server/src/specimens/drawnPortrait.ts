import sharp from 'sharp';
import {diceOf} from './dice';

const BACKDROPS = ['#DDE3FA', '#D5EEEA', '#FBE7CF', '#EBDDF7'];
const SKINS = ['#F0C8A4', '#E0AC82', '#C68E63', '#96623F'];
const HAIRS = ['#241B1C', '#3D2A20', '#57371F'];
const SHIRTS = ['#5B5FE0', '#12857F', '#D9662B', '#34406B'];

/** A flat illustration of nobody, as a square JPEG. */
export function drawPortrait(seed: number): Promise<Buffer> {
  const dice = diceOf(seed);
  const [backdrop, skin, hair, shirt] = [BACKDROPS, SKINS, HAIRS, SHIRTS].map(colours => dice.pick(colours));
  const hairLength = dice.pick([50, 64, 76]);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="640" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${backdrop}"/>
    <rect x="26" y="13" width="48" height="${hairLength}" rx="24" fill="${hair}"/>
    <path d="M13 100c0-17 13-24 37-24s37 7 37 24z" fill="${shirt}"/>
    <path d="M42 60h16v17c-3 8-13 8-16 0z" fill="${skin}"/>
    <path d="M42 62h16v7c-5 5-11 5-16 0z" opacity=".12"/>
    <g fill="${skin}"><circle cx="31.5" cy="47" r="3.6"/><circle cx="68.5" cy="47" r="3.6"/><ellipse cx="50" cy="45" rx="18.5" ry="23"/></g>
    <path d="M30 43c-2-18 9-25 20-25s22 7 20 25c-2-6-6-11-12-14-7 5-20 5-28 14z" fill="${hair}"/>
    <g fill="#E8635A" opacity=".25"><circle cx="38.5" cy="53" r="3.4"/><circle cx="61.5" cy="53" r="3.4"/></g>
    <g fill="#241B1C"><ellipse cx="42.5" cy="46" rx="1.7" ry="2.1"/><ellipse cx="57.5" cy="46" rx="1.7" ry="2.1"/></g>
    <g fill="none" stroke-width="1.2" stroke-linecap="round">
      <path d="M39 41.5q3.5-2 7-.5M54 41q3.5-1.5 7 .5" stroke="${hair}"/>
      <path d="M48 53q2 1.5 4 0" stroke="#000" opacity=".25"/>
    </g>
    <path d="M44 57.5h12c-1 6-11 6-12 0z" fill="#FFF" stroke="#A8453F" stroke-width=".9" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 88}).toBuffer();
}
