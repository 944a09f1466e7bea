import {
  addHours,
  CHAIN_BREAK_LABELS,
  formatCount,
  formatShortDateTime,
  isAfter,
} from '@dewmark/domain';
import {IoShieldCheckmark} from 'react-icons/io5';
import {Link} from 'react-router';
import type {Schemas} from '@/api';
import {useCurrentTime} from '@/features/cases';
import {Banner} from '@/ui';

/** A day between checks, and half a day for a slow one. */
const MAX_CHECK_AGE_HOURS = 36;

export function ChainCheckBanner({chainCheck}: {chainCheck: Schemas['ChainCheck'] | null}) {
  const now = useCurrentTime();
  if (!chainCheck) {
    return (
      <Banner
        tone="info"
        icon={IoShieldCheckmark}
        title="The nightly evidence check has not run yet">
        Each night, Dewmark checks that no sealed survey or photo has changed.
      </Banner>
    );
  }

  const {finishedAt, intactCount, failureCount, failures} = chainCheck;
  const summary = `${formatCount(intactCount, 'chain was', 'chains were')} intact on ${formatShortDateTime(finishedAt)}.`;
  if (failureCount > 0) {
    return (
      <Banner
        tone="danger"
        title={`${formatCount(failureCount, 'chain')} failed the nightly evidence check`}>
        {failures.map(({uprn, reason}) => (
          <p key={uprn}>
            <Link to={`/properties/${uprn}`}>UPRN {uprn}</Link>:{' '}
            {reason ? CHAIN_BREAK_LABELS[reason] : 'Its records could not be read.'}
          </p>
        ))}
        <p>Tell whoever runs your Dewmark server. {summary}</p>
      </Banner>
    );
  }
  if (isAfter(now, addHours(finishedAt, MAX_CHECK_AGE_HOURS))) {
    return (
      <Banner tone="warning" title="The nightly evidence check is late">
        Tell whoever runs your Dewmark server. {summary}
      </Banner>
    );
  }
  return (
    <Banner tone="success" icon={IoShieldCheckmark} title="The nightly evidence check passed">
      {summary}
    </Banner>
  );
}
