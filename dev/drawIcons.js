// Draws the phones' icons and launch pictures from the logo mark. Run it after changing docs/pictures/mark.svg.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const ANDROID = 'mobile/android/app/src/main/res';
const IOS = 'mobile/ios/Stakeboat/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const mark = await readFile('docs/pictures/mark.svg', 'utf8');
// iOS rounds the corners itself, and Android masks a foreground that has room around it.
const square = mark.replace(' rx="22"', '').replace('H22A22 22 0 0 1 0 74Z', 'H0Z');
const foreground = square
    .replace('viewBox="0 0 96 96"', 'viewBox="-42 -42 180 180"')
    .replace(/<rect.*/, '')
    .replace('M0 46 50 96H0Z', 'M-42 4 92 138H-42Z');

const draw = async (svg, size, file, finish = (image) => image) => {
    await mkdir(dirname(file), { recursive: true });
    await finish(sharp(Buffer.from(svg), { density: 800 }).resize(size))
        .png({ compressionLevel: 9 })
        .toFile(file);
};
const catalogue = (folder, image) =>
    writeFile(
        `${IOS}/${folder}/Contents.json`,
        `${JSON.stringify({ images: [{ idiom: 'universal', ...image }], info: { author: 'xcode', version: 1 } }, null, 2)}\n`,
    );

for (const [density, scale] of Object.entries(DENSITIES)) {
    await draw(mark, 48 * scale, `${ANDROID}/mipmap-${density}/ic_launcher.png`);
    await draw(foreground, 108 * scale, `${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`);
}
await draw(mark, 384, `${ANDROID}/drawable-xxxhdpi/launch_mark.png`);
await draw(square.replace(/<rect.*\n.*/, ''), 96, `${ANDROID}/drawable-xxxhdpi/ic_notification.png`);

await draw(square, 1024, `${IOS}/AppIcon.appiconset/icon.png`, (image) => image.removeAlpha());
await catalogue('AppIcon.appiconset', { filename: 'icon.png', platform: 'ios', size: '1024x1024' });
await draw(mark, 288, `${IOS}/LaunchMark.imageset/mark.png`);
await catalogue('LaunchMark.imageset', { filename: 'mark.png', scale: '3x' });
