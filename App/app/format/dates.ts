import dayjs from 'dayjs';

export function formatTime(timestamp: number): string {
  return dayjs(timestamp).format('HH:mm');
}

export function formatDateTime(timestamp: number): string {
  return dayjs(timestamp).format('D MMM YYYY, HH:mm');
}
