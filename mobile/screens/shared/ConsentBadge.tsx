import { STATE_REASONS, standingAt, type ConsentStanding, type ConsentState } from '@clinic/core';

import { Badge, type BadgeProps } from '@/components/Badge';

const SHORT_SCOPES = { patient_share: 'Patient', training: 'Training', marketing: 'Marketing' };

export function consentBadgeFor(state: ConsentState): BadgeProps {
  if (state.kind !== 'active') {
    const tone = ({ none: 'muted', withdrawn: 'danger', expired: 'caution' } as const)[state.kind];
    return { label: STATE_REASONS[state.kind], tone };
  }
  const allowed = state.scopes.flatMap((scope) =>
    scope === 'clinical' ? [] : SHORT_SCOPES[scope],
  );
  const everything = allowed.length === Object.keys(SHORT_SCOPES).length;
  return {
    label: everything
      ? 'All purposes'
      : allowed.length === 1
        ? `${allowed[0]} only`
        : allowed.join(' + ') || 'Clinical only',
    tone: state.signedApart ? 'caution' : allowed.length ? 'done' : 'action',
  };
}

export const ConsentBadge = ({ standing, now }: { standing: ConsentStanding; now: Date }) => (
  <Badge {...consentBadgeFor(standingAt(standing, now))} />
);
