import type { BadgeStyle } from '@/components/ui/Badge';
import {
  ArrowRight,
  Ban,
  Check,
  CircleCheck,
  CircleDot,
  CircleSlash,
  Clock,
  CloudOff,
  Copy,
  Pencil,
  Send,
  TriangleAlert,
  Archive,
} from '@/components/ui/icons';
import type { DisplayStatus } from '@/domain/report-progress';
import { TONES, type ColorName } from '@/theme/tokens';

/** Of the closed statuses only "resolved" is green, because closed does not mean fixed. */
export const STATUS_STYLES: Record<DisplayStatus, BadgeStyle> = {
  draft: { icon: Pencil, tone: 'primary' },
  submitting: { icon: Send, tone: 'warning' },
  waiting_for_connection: { icon: CloudOff, tone: 'warning' },
  waiting_for_limit: { icon: Clock, tone: 'warning' },
  waiting_for_city: { icon: Clock, tone: 'warning' },
  failed: { icon: TriangleAlert, tone: 'error' },
  submitted: { icon: CircleCheck, tone: 'info' },
  open: { icon: CircleDot, tone: 'info' },
  closed_resolved: { icon: Check, tone: 'success' },
  closed_duplicate: { icon: Copy, tone: 'neutral' },
  closed_transferred: { icon: ArrowRight, tone: 'neutral' },
  closed_not_found: { icon: CircleSlash, tone: 'neutral' },
  closed_no_action: { icon: Ban, tone: 'neutral' },
  closed_other: { icon: Archive, tone: 'neutral' },
};

export function getStatusColor(status: DisplayStatus): ColorName {
  return TONES[STATUS_STYLES[status].tone].foreground;
}
