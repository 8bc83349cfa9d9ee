import type {Page} from '@badge/contract';
import type {InfiniteData, UseInfiniteQueryResult} from '@tanstack/react-query';
import {type ReactElement, useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, InteractionManager, Platform} from 'react-native';
import styled from 'styled-components/native';
import {errorText} from '../../../localization/errorText';
import {sizes} from '../../../styles/theme';
import {ListEnds} from '../../containers/Screen';
import {Banner} from '../../messages/Banner';
import {QueryView} from '../QueryView';
import {LoadingState} from '../States';

// Without a deadline, a browser's list draws rows past its first ten only when the page is idle, which a busy one may never be.
if (Platform.OS === 'web') InteractionManager.setDeadline(50);

const GROW = {flexGrow: 1};

const Notice = styled.View`
  padding: 12px ${sizes.gutter}px;
`;

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
  /** Scrolls with the rows, and stays in every state. */
  header?: ReactElement;
}

export function PagedList<Item>({query, keyOf, renderItem, empty, header}: PagedListProps<Item>): ReactElement {
  const {t} = useTranslation();
  const ends = useContext(ListEnds);
  const [pulled, setPulled] = useState(false);
  const items = query.data?.pages.flatMap(page => page.items) ?? [];

  const refresh = (): void => {
    if (query.isPaused) return;
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  };
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  };
  const failure = query.isError && (
    <Notice>
      <Banner
        tone="danger"
        text={errorText(query.error)}
        action={{label: t('retry'), onPress: query.isFetchNextPageError ? query.fetchNextPage : query.refetch}}
      />
    </Notice>
  );
  const staleNotice = query.isPaused ? (
    <Notice>
      <Banner icon="wifi-off" text={t('offline_stale')} />
    </Notice>
  ) : (
    query.isRefetchError && failure
  );

  return (
    <FlatList
      // So that a keyboard can scroll rows that are not buttons.
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={({item, index}) => renderItem(item, index)}
      contentContainerStyle={GROW}
      keyboardShouldPersistTaps="handled"
      refreshing={pulled}
      onRefresh={refresh}
      onEndReached={loadMore}
      ListHeaderComponent={
        <>
          {ends.header}
          {header}
          {query.data && staleNotice}
        </>
      }
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage ? <LoadingState /> : query.isFetchNextPageError && failure}
          {ends.footer}
        </>
      }
    />
  );
}
