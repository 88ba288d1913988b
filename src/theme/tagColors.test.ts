import {themes} from '.';
import {tagColors} from './tagColors';

/** WCAG's relative luminance of a `#RRGGBB` color. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.values(themes))('$scheme theme', ({scheme, colors}) => {
  it.each(Object.keys(tagColors))('%s has 4.5:1 contrast', name => {
    const backgrounds = [colors.background, colors.surface, colors.primaryTint];
    const contrasts = backgrounds.map(background =>
      getContrast(tagColors[name][scheme], background),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});
