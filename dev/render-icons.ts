import sharp from 'sharp';

const BACKDROP = 'assets/icon/backdrop.svg';
const MARK = 'assets/icon/mark.svg';
const IOS_ICON = 'ios/Scentiform/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// The drawings are Android's adaptive layers, of which a launcher shows the middle two thirds.
const LAYER_DP = 108;
const LEGACY_ICON_DP = 48;
const VISIBLE_AREA = { left: 256, top: 256, width: 1024, height: 1024 };
const ROUND_MASK = Buffer.from(
  '<svg width="1024" height="1024"><circle cx="512" cy="512" r="480"/></svg>',
);

async function renderIcons() {
  const layers = await sharp(BACKDROP)
    .composite([{ input: MARK }])
    .toBuffer();
  const square = sharp(layers).extract(VISIBLE_AREA);
  // The App Store refuses an icon with an alpha channel.
  await square.clone().removeAlpha().toFile(IOS_ICON);

  const round = await square.composite([{ input: ROUND_MASK, blend: 'dest-in' }]).toBuffer();
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const write = (source: string | Buffer, dp: number, name: string) =>
      sharp(source)
        .resize(dp * scale)
        .toFile(`android/app/src/main/res/mipmap-${density}/${name}.png`);
    await write(round, LEGACY_ICON_DP, 'ic_launcher');
    await write(BACKDROP, LAYER_DP, 'ic_launcher_background');
    await write(MARK, LAYER_DP, 'ic_launcher_foreground');
  }
}

void renderIcons();
