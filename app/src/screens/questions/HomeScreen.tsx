import { QUESTION_TABS, type QuestionTab } from '@upwell/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  FloatingButton,
  IconButton,
  RefreshButton,
  Screen,
  SearchField,
  SegmentedControl,
  TitleHeader,
} from '../../components/common';
import { UnpostedTextsNotice } from '../../components/drafts/UnpostedTextsNotice';
import { QuestionList } from '../../components/questions/QuestionList';
import { useQuestionList } from '../../hooks/data';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useSearchText } from '../../hooks/useSearchText';
import type { TabScreenProps } from '../../navigation/types';
import { selectProfile, useAppSelector } from '../../store';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { t } = useTranslation('questions');
  const profile = useAppSelector(selectProfile);
  const [tab, setTab] = useState<QuestionTab>('invited');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const search = useSearchText();
  const list = useQuestionList(tab, search.query);
  useRefetchOnReturn(list.refetch);

  function toggleSearch() {
    search.fieldProps.onChangeText('');
    setIsSearchOpen(!isSearchOpen);
  }

  const actions = (
    <>
      <RefreshButton variant="surface" isRefreshing={list.isRefreshing} onRefresh={list.refresh} />
      <IconButton
        variant="surface"
        icon={isSearchOpen ? 'close' : 'magnify'}
        label={t(isSearchOpen ? 'home.closeSearch' : 'home.search')}
        onPress={toggleSearch}
      />
    </>
  );

  return (
    <Screen>
      <TitleHeader
        title={t('home.title')}
        subtitle={profile?.organization.name}
        actions={actions}
      />
      <View className="gap-3 px-gutter pb-1.5">
        <UnpostedTextsNotice />
        <SegmentedControl
          label={t('home.title')}
          options={QUESTION_TABS.map(value => ({ value, label: t(`home.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {isSearchOpen && <SearchField label={t('home.search')} autoFocus {...search.fieldProps} />}
      </View>
      {/* Before the list in the focus order, because the list can page on indefinitely. */}
      <FloatingButton
        icon="plus"
        label={t('home.newQuestion')}
        onPress={() => navigation.navigate('QuestionForm')}
      />
      <QuestionList
        key={`${tab}/${search.query}`}
        list={list}
        tab={tab}
        isSearch={search.query !== ''}
      />
    </Screen>
  );
}
