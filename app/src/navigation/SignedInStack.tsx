import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '../components/common';
import { ComposeAnswerScreen } from '../screens/answers/ComposeAnswerScreen';
import { QuestionDetailScreen } from '../screens/answers/QuestionDetailScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { UnpostedTextsScreen } from '../screens/drafts/UnpostedTextsScreen';
import { MembersScreen } from '../screens/profile/MembersScreen';
import { QuestionAudienceScreen } from '../screens/questions/QuestionAudienceScreen';
import { QuestionFormScreen } from '../screens/questions/QuestionFormScreen';
import { QuestionInviteesScreen } from '../screens/questions/QuestionInviteesScreen';
import { AnswerThreadScreen } from '../screens/thread/AnswerThreadScreen';
import { SCREEN_PRESENTATION, ScreenFrame } from './ScreenFrame';
import { QuickVoteScreen } from './lazyScreens';
import { Tabs } from './Tabs';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** A link to the open screen only changes its params. This key resets the screen's state too. */
function getItemKey(params: object = {}): string {
  return JSON.stringify(params, ['questionId', 'answerId']);
}

export function SignedInStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, presentation: SCREEN_PRESENTATION }}
      screenLayout={({ children, navigation, route }) => (
        <ErrorBoundary
          key={getItemKey(route.params)}
          onReset={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
        >
          <ScreenFrame>{children}</ScreenFrame>
        </ErrorBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="QuestionDetail" component={QuestionDetailScreen} />
      <Stack.Screen name="ComposeAnswer" component={ComposeAnswerScreen} />
      {/* The full-screen back gesture of iOS would take the swipe that skips an answer. */}
      <Stack.Screen
        name="QuickVote"
        component={QuickVoteScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="Dashboard" component={DashboardScreen} />
      <Stack.Screen name="QuestionForm" component={QuestionFormScreen} />
      <Stack.Screen name="QuestionAudience" component={QuestionAudienceScreen} />
      <Stack.Screen name="QuestionInvitees" component={QuestionInviteesScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="AnswerThread" component={AnswerThreadScreen} />
      <Stack.Screen name="UnpostedTexts" component={UnpostedTextsScreen} />
    </Stack.Navigator>
  );
}
