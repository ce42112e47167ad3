import { count } from '@/tiling/wording';

export const leftOutNote = (marks: number) =>
  `${count(marks, 'mark')} left out.`;

export const straysNote = (marks: number) =>
  marks === 1
    ? 'A stray mark holds the box open.'
    : `${marks} stray marks hold the box open.`;
