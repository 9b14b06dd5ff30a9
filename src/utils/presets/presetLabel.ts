import { TEXT_LENGTHS } from '@/constants/limits';
import { truncateText } from '@/utils/common/text';

/** Returns the default label of a preset: its problem's title, shortened to fit. */
export function createPresetLabel(title: string): string {
  return truncateText(title, TEXT_LENGTHS.presetLabel.max);
}
