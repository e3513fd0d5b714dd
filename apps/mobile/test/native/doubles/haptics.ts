export function haptics(felt: string[]) {
  const play = (kind: string) => async (style?: string) =>
    void felt.push(style ? `${kind} ${style}` : kind);
  return {
    impactAsync: play('impact'),
    notificationAsync: play('notification'),
    selectionAsync: play('selection'),
    performHapticsAsync: play('android'),
  };
}
