/** Draws the icons and splash images in assets/ from the ear tag's outline. */
import { chromium } from '@playwright/test';
import { TAG_HOLE, TAG_SIDE, TAG_TEXT_CENTRE, tagOutline } from '@/constants/tagOutline';
import { PALETTES } from '@/constants/theme';
import { chromiumOptions } from './harness/chromium';

interface Picture {
  pixels: number;
  /** How much of the picture's side the tag takes. */
  share: number;
  color: string;
  ground?: string;
}

const { light, dark } = PALETTES;

/** Android crops an adaptive icon, and the splash image, to a circle: the tag's corners stay inside it. */
const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, share: 0.66, color: dark.ink, ground: dark.background },
  'adaptive-icon': { pixels: 1024, share: 0.44, color: dark.ink },
  'monochrome-icon': { pixels: 1024, share: 0.44, color: light.ink },
  splash: { pixels: 1024, share: 0.7, color: light.ink },
  'splash-dark': { pixels: 1024, share: 0.7, color: dark.ink },
  favicon: { pixels: 96, share: 0.8, color: dark.ink, ground: dark.background },
};

/** The tag is heavy at the bottom, and looks centred when raised by this much. */
const LIFT = 2.5;

function draw({ pixels, share, color, ground = 'transparent' }: Picture): string {
  const middle = TAG_SIDE / 2;
  const { y, radius } = TAG_HOLE;
  const halfCircle = `a${radius} ${radius} 0 0 0`;
  const hole = `M${middle - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`;
  const letter = `M${middle - 8} ${TAG_TEXT_CENTRE - 10.5}h4.2v7.6h7.6v-7.6h4.2v19h-4.2v-7.8h-7.6v7.8h-4.2Z`;
  const side = TAG_SIDE / share;
  const origin = (TAG_SIDE - side) / 2;
  return `<body style="margin: 0; background: ${ground}">
    <svg style="display: block" width="${pixels}" height="${pixels}" viewBox="${origin} ${origin + LIFT} ${side} ${side}">
      <path fill="${color}" fill-rule="evenodd" d="${tagOutline()}${hole}${letter}" />
    </svg>
  </body>`;
}

async function drawAll(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const [name, picture] of Object.entries(PICTURES)) {
    const page = await browser.newPage({ viewport: { width: picture.pixels, height: picture.pixels } });
    await page.setContent(draw(picture));
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !picture.ground });
  }
  await browser.close();
}

void drawAll();
