import type { ReactNode } from 'react';

import { EmptyState, Notice, Waiting, type Action } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { dayOf, formatDay } from '@/src/records/days';
import type { WeatherQuery } from '@/src/records/weather';

import { HistoryCharts } from './HistoryCharts';
import { useWeatherHistory, type RequestState } from './useWeatherHistory';

const NOT_CONFIGURED_LABEL = 'Weather history isn’t set up';

export function ConnectPrompt({ retryAction }: { retryAction?: Action }): ReactNode {
  return (
    <EmptyState
      icon="cloud-off-outline"
      title="Connect to load weather history"
      message="Once loaded, it stays on this phone for when you have no signal."
      actions={retryAction && [retryAction]}
    />
  );
}

/** Why cached data is displayed instead of a new response. Undefined when it is fresh. */
function getCacheReason(request: RequestState): string | undefined {
  switch (request.status) {
    case 'fresh':
      return undefined;
    case 'loading':
      return 'Updating…';
    case 'offline':
    case 'unreachable':
      return 'Connect to update it.';
    case 'notConfigured':
      return `${NOT_CONFIGURED_LABEL} any more.`;
    case 'failed':
      return request.message;
  }
}

export function HistoryResult({ ranch, query }: { ranch: Ranch; query: WeatherQuery }): ReactNode {
  const { history, request, retry } = useWeatherHistory(query, ranch.today);
  // While offline there is no retry button, because the request is sent on reconnecting.
  const isRetryable = request.status === 'failed' || request.status === 'unreachable';
  const retryAction = isRetryable ? { label: 'Try again', onPress: retry } : undefined;

  if (history) {
    const cacheReason = getCacheReason(request);
    const title = `Fetched ${formatDay(dayOf(history.fetchedAt), ranch.today)}.`;
    return (
      <>
        {cacheReason ? (
          <Notice icon="history" title={title} message={cacheReason} action={retryAction} />
        ) : null}
        <HistoryCharts ranch={ranch} history={history} start={query.start} end={query.end} />
      </>
    );
  }

  switch (request.status) {
    case 'fresh':
    case 'loading':
      return <Waiting label="Loading weather history" />;
    case 'offline':
    case 'unreachable':
      return <ConnectPrompt retryAction={retryAction} />;
    case 'notConfigured':
      return (
        <EmptyState
          icon="weather-cloudy-alert"
          title={NOT_CONFIGURED_LABEL}
          message="Whoever runs your Headgate server can connect a weather service. Your rain gauges work without it."
        />
      );
    case 'failed':
      return <Notice alert message={request.message} action={retryAction} />;
  }
}
