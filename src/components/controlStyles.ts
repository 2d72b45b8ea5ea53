import type { Tone } from './AppText';

export type ControlVariant = 'primary' | 'secondary' | 'danger' | 'plain';

export const CONTROL_STYLES: Record<ControlVariant, { className: string; tone: Tone }> = {
  primary: { className: 'border-accent bg-accent', tone: 'onAccent' },
  secondary: { className: 'border-border bg-control', tone: 'primary' },
  danger: { className: 'border-danger/30 bg-danger/10', tone: 'danger' },
  plain: { className: 'border-control/0 bg-control/0', tone: 'primary' },
};

export function getControlLabel(label: string, isLocked: boolean): string {
  return isLocked ? `${label}, locked` : label;
}
