/** Returns the opaque colour of `foreground` painted over `background` at `opacity`. Colours are `#rrggbb`. */
export function mixColors(foreground: string, background: string, opacity: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string) => parseInt(color.slice(offset, offset + 2), 16);
    const mixed = readChannel(foreground) * opacity + readChannel(background) * (1 - opacity);
    return Math.round(mixed).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
