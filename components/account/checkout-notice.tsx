import type { ComponentProps, ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import type { Checkout } from '@/hooks/account/use-checkout';
import { useAnnouncement } from '@/hooks/use-announcement';

const NOTICES: Partial<Record<Checkout['status'], ComponentProps<typeof Notice>>> = {
  pending: {
    icon: 'clock-outline',
    tone: 'info',
    title: 'Waiting for approval',
    message: 'Everything unlocks as soon as the payment goes through. You can close this screen.',
  },
  cancelled: { icon: 'cancel', tone: 'neutral', title: 'Purchase canceled', message: "You haven't been charged." },
  failed: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: "The purchase didn't go through",
    message: 'Check your payment method and try again.',
  },
  unverified: {
    icon: 'cloud-off-outline',
    tone: 'info',
    title: "Can't confirm your purchase yet",
    message: "It's safe with the store, and you won't be charged twice. Check your connection.",
  },
  nothingToRestore: {
    icon: 'magnify-close',
    tone: 'neutral',
    title: 'Nothing to restore',
    message: 'This store account has no active subscription. If you subscribed on another device, sign in.',
  },
  restoreFailed: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: "Couldn't restore",
    message: 'Check your connection and try again.',
  },
};

interface CheckoutNoticeProps {
  status: Checkout['status'];
}

export function CheckoutNotice({ status }: CheckoutNoticeProps): ReactElement | null {
  const notice = NOTICES[status];
  useAnnouncement(notice?.title);
  return notice ? <Notice {...notice} /> : null;
}
