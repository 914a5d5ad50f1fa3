import { useNavigation } from '@react-navigation/native';
import type { Notification } from '@upwell/contract';
import { useCallback } from 'react';
import { markNotificationsRead, useAppDispatch } from '../store';

/** Marks a notification read and opens its item. That screen says so if the item is gone. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  return useCallback(
    ({ id, type, read, questionId, answerId }: Notification) => {
      if (!read) void dispatch(markNotificationsRead([id]));
      if (answerId) navigation.navigate('AnswerThread', { questionId, answerId });
      else if (type === 'closed') navigation.navigate('Dashboard', { questionId });
      else navigation.navigate('QuestionDetail', { questionId });
    },
    [dispatch, navigation],
  );
}
