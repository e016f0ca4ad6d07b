import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';
import QRCode, { type BitMatrix } from 'qrcode';

import { brand } from '@kapitaso/contract/colours';

import { cropPhoto } from '../../media/renderPhoto';
import { readAsset } from '../assets';
import { otherVoice, VOICES, type Voice } from '../voice';
import type { Poster } from './poster';

type Sheet = PDFKit.PDFDocument;

const FONTS = {
  display: readAsset('Montserrat-Bold.ttf'),
  bold: readAsset('Inter-Bold.ttf'),
  regular: readAsset('Inter-Regular.ttf'),
};

// In points. As wide as A4 and as tall as Letter, so it prints whole on both and on long bond.
const PAGE = { width: 595, height: 792 };
const MARGIN = 24;
const FULL_WIDTH = { x: MARGIN, width: PAGE.width - 2 * MARGIN };
const PHOTO = { y: 198, side: 340, pixels: 900 };
/** To tear off. A description of more characters needs their room to stay readable. */
const STRIPS = { y: 668, count: 6, code: 62, mostCharacters: 320 };
const SMALLEST_TEXT = 6;

interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface Lettering {
  font: keyof typeof FONTS;
  largest: number;
  colour?: string;
}

/** Centres a text in its frame, as large as fits. */
function write(sheet: Sheet, text: string, frame: Frame, lettering: Lettering): void {
  const options = { width: frame.width, align: 'center' } as const;
  const heightAt = (size: number): number => sheet.fontSize(size).heightOfString(text, options);
  sheet.font(lettering.font).fillColor(lettering.colour ?? brand.black);

  let size = lettering.largest;
  while (size > SMALLEST_TEXT && heightAt(size) > frame.height) size *= 0.95;
  const spare = Math.max(0, frame.height - heightAt(size));
  // A height keeps PDFKit from ever starting a second page.
  sheet.text(text, frame.x, frame.y + spare / 2, { ...options, height: frame.height + 1 });
}

function drawCode(sheet: Sheet, code: BitMatrix, x: number, y: number, side: number): void {
  sheet
    .save()
    .translate(x, y)
    .scale(side / code.size);
  for (let row = 0; row < code.size; row++) {
    for (let column = 0; column < code.size; column++) {
      if (code.get(row, column)) sheet.rect(column, row, 1, 1);
    }
  }
  sheet.fill(brand.black).restore();
}

function drawHeadline(sheet: Sheet, { name }: Poster, { say }: Voice): void {
  const [first, second] = [say('MISSING DOG', 'NAWAWALA'), say('NAWAWALANG ASO', 'MISSING DOG')];
  const white = { font: 'display', colour: brand.white } as const;
  sheet.roundedRect(MARGIN, MARGIN, FULL_WIDTH.width, 108, 12).fill(brand.missing);
  write(sheet, first, { ...FULL_WIDTH, y: 20, height: 90 }, { ...white, largest: 70 });
  write(sheet, second, { ...FULL_WIDTH, y: 95, height: 32 }, { ...white, largest: 25 });
  write(sheet, name, { ...FULL_WIDTH, y: 132, height: 64 }, { font: 'display', largest: 52 });
}

function drawPhoto(sheet: Sheet, photo: Buffer): void {
  const outline = (): Sheet => sheet.roundedRect(MARGIN, PHOTO.y, PHOTO.side, PHOTO.side, 12);
  sheet.save();
  outline().clip().image(photo, MARGIN, PHOTO.y, { width: PHOTO.side }).restore();
  outline().lineWidth(2).stroke(brand.black);
}

/** Beside the photo, where other posters give a phone number. */
function drawCallToScan(sheet: Sheet, { link }: Poster, code: BitMatrix, voice: Voice): void {
  const column = { x: MARGIN + PHOTO.side + 20, width: FULL_WIDTH.width - PHOTO.side - 22 };
  const line = (text: string, offset: number, height: number, lettering: Lettering): void =>
    write(sheet, text, { ...column, y: PHOTO.y + offset, height }, lettering);
  const ask = ({ say }: Voice): string[] =>
    say(['Seen them?', 'Scan this.'], ['Nakita mo siya?', 'I-scan ito.']);
  const promise = voice.say(
    'The owner is told at once.\nNo app or account needed.',
    'Malalaman agad ng may-ari.\nHindi kailangan ng app o account.',
  );

  line(ask(voice).join('\n'), 0, 60, { font: 'display', largest: 24 });
  line(ask(otherVoice(voice)).join(' '), 60, 18, { font: 'bold', largest: 13 });
  drawCode(sheet, code, column.x, PHOTO.y + 94, column.width);
  line(promise, 293, 30, { font: 'regular', largest: 12 });
  line(new URL(link).host, 324, 17, { font: 'bold', largest: 13 });
}

function drawLastSeen(sheet: Sheet, { place, time }: Poster, { say }: Voice): void {
  const lastSeen = `${say('Last seen', 'Huling nakita')}: ${time}`;
  write(sheet, lastSeen, { ...FULL_WIDTH, y: 545, height: 20 }, { font: 'bold', largest: 15 });
  write(sheet, place, { ...FULL_WIDTH, y: 563, height: 30 }, { font: 'display', largest: 24 });
}

function drawDescription(sheet: Sheet, { traits, description }: Poster, bottom: number): void {
  const top = 595;
  const split = traits ? top + 0.3 * (bottom - top) : top;
  const between = (y: number, end: number): Frame => ({ ...FULL_WIDTH, y, height: end - y });
  write(sheet, traits, between(top, split), { font: 'bold', largest: 15 });
  write(sheet, description, between(split, bottom), { font: 'regular', largest: 18 });
}

function drawStrips(sheet: Sheet, { name }: Poster, code: BitMatrix, { say }: Voice): void {
  const width = FULL_WIDTH.width / STRIPS.count;
  const edges = Array.from({ length: STRIPS.count }, (_, index) => MARGIN + index * width);

  sheet.moveTo(MARGIN, STRIPS.y).lineTo(PAGE.width - MARGIN, STRIPS.y);
  for (const x of edges.slice(1)) sheet.moveTo(x, STRIPS.y).lineTo(x, PAGE.height);
  sheet.lineWidth(0.6).dash(3, { space: 3 }).stroke(brand.black);

  const shortName = name.replace(/(?<=^.{17}).{2,}/, '…');
  for (const x of edges) {
    const label = { x: x + 3, width: width - 6 };
    write(
      sheet,
      say('MISSING DOG', 'NAWAWALA'),
      { ...label, y: STRIPS.y + 5, height: 10 },
      { font: 'bold', largest: 8 },
    );
    write(
      sheet,
      shortName,
      { ...label, y: STRIPS.y + 15, height: 16 },
      { font: 'display', largest: 12 },
    );
    drawCode(sheet, code, x + (width - STRIPS.code) / 2, STRIPS.y + 38, STRIPS.code);
  }
}

export async function drawPoster(poster: Poster, photo: Buffer): Promise<Buffer> {
  const voice = VOICES[poster.language];
  const square = await cropPhoto(photo, PHOTO.pixels);
  // The large code survives rain and a torn corner; the small ones need their dots as big as can be.
  const codeWith = (errorCorrectionLevel: 'Q' | 'L'): BitMatrix =>
    QRCode.create(poster.link, { errorCorrectionLevel }).modules;

  const sheet = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    lang: poster.language,
    info: { Title: `${voice.say('Missing', 'Nawawala')}: ${poster.name}`, Creator: 'Kapitaso' },
  });
  for (const [name, font] of Object.entries(FONTS)) sheet.registerFont(name, font);

  drawHeadline(sheet, poster, voice);
  drawPhoto(sheet, square);
  drawCallToScan(sheet, poster, codeWith('Q'), voice);
  drawLastSeen(sheet, poster, voice);
  const hasStrips = poster.traits.length + poster.description.length <= STRIPS.mostCharacters;
  drawDescription(sheet, poster, hasStrips ? STRIPS.y - 5 : PAGE.height - MARGIN);
  if (hasStrips) drawStrips(sheet, poster, codeWith('L'), voice);
  sheet.end();
  return buffer(sheet);
}
