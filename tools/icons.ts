// Draws the launcher icons of both platforms from assets/logo.svg.
import sharp from 'sharp';
import { palettes } from '../src/theme/palettes';

const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** The logo at `share` of a square's width, on navy with this corner radius, or on nothing. */
async function draw(
  size: number,
  share: number,
  corner?: string,
): Promise<Buffer> {
  const ground = corner
    ? `<rect width="100%" height="100%" rx="${corner}" fill="${palettes.light.header}"/>`
    : '';
  const logo = await sharp('assets/logo.svg', { density: 800 })
    .resize(Math.round(size * share))
    .toBuffer();
  return sharp(
    Buffer.from(`<svg width="${size}" height="${size}">${ground}</svg>`),
  )
    .composite([{ input: logo }])
    .png()
    .toBuffer();
}

async function main(): Promise<void> {
  for (const [name, scale] of Object.entries(DENSITIES)) {
    const dir = `android/app/src/main/res/mipmap-${name}`;
    await sharp(await draw(48 * scale, 0.7, '22%')).toFile(
      `${dir}/ic_launcher.png`,
    );
    // A launcher may mask all but the middle 66 dp of an adaptive icon.
    await sharp(await draw(108 * scale, 0.48)).toFile(
      `${dir}/ic_launcher_foreground.png`,
    );
  }
  // The App Store refuses an icon with an alpha channel.
  await sharp(await draw(1024, 0.7, '0'))
    .removeAlpha()
    .toFile('ios/Ohmstretch/Images.xcassets/AppIcon.appiconset/icon.png');
}

main();
