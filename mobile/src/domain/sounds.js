import { MINUTE_MS } from '@baby-log/core';

export const SOUNDS = ['whiteNoise', 'rain', 'shower', 'heartbeat', 'fan', 'ocean', 'lullaby'];

/** In minutes. With 0 the sound plays until it is stopped. */
export const TIMER_CHOICES = [0, 15, 30, 45, 60, 90];

const FADE_MS = 30_000;

/** When a timer set at `now` runs out. */
export const timerDeadline = (minutes, now) => (minutes ? now + minutes * MINUTE_MS : Infinity);

/** The share of the chosen volume to play: all of it until the last 30 s, then down to none. */
export const fadeShare = (deadline, now) => Math.min(1, Math.max(0, (deadline - now) / FADE_MS));

/** A countdown reads the same in both languages: 14:59, or 1:29:59. */
export function countdownText(seconds) {
  const pad = (number) => String(number).padStart(2, '0');
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  return `${hours ? `${hours}:${pad(minutes)}` : minutes}:${pad(seconds % 60)}`;
}
