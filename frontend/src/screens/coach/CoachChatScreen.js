import { PRACTICE_NOTE } from '@doubles/rules';
import { useRef } from 'react';
import { ChatBubble } from '../../components/coach/ChatBubble';
import { QuestionBox } from '../../components/coach/QuestionBox';
import { SuggestedQuestions } from '../../components/coach/SuggestedQuestions';
import { Page } from '../../components/layout/Page';
import { EmptyState, QueryView, Notice } from '../../components/ui';
import { useCoachChat } from '../../hooks/coach/queries';
import { useGroup } from '../../hooks/useGroup';
import { themedStyles } from '../../styles/scheme';
import { SPACE } from '../../styles/tokens';

function NoMessages({ thread }) {
  const text = `I answer from your results in ${useGroup().name}. Pick a question, or type your own.`;
  return (
    <QueryView query={thread}>
      {() => <EmptyState title="Ask about your game" text={text} />}
    </QueryView>
  );
}

export function CoachChatScreen() {
  const styles = useStyles();
  const chat = useCoachChat();
  const scroller = useRef(null);
  const messages = chat.thread.data ?? [];
  const compare = ({ id, label }) =>
    chat.ask({ text: `How do I compare with ${label}?`, playerId: id });
  const showLatest = () => scroller.current?.getScrollResponder().scrollToEnd({ animated: false });

  const list = {
    data: messages,
    renderItem: ({ item }) => (
      <ChatBubble message={item} onAsk={item === messages.at(-1) && chat.ask} />
    ),
    // The thread opens at its end, which can be found only once all of it is drawn.
    initialNumToRender: Math.max(1, messages.length),
    onContentSizeChange: showLatest,
    onLayout: showLatest,
    'aria-live': 'polite',
    stickyHeaderIndices: [0],
    ListHeaderComponentStyle: styles.banner,
    ListEmptyComponent: <NoMessages thread={chat.thread} />,
    ListFooterComponent: (
      <SuggestedQuestions
        inOneLine={messages.length > 0}
        style={styles.suggestions}
        onAsk={chat.ask}
        onCompare={compare}
      />
    ),
  };

  return (
    <Page
      title="Ask the coach"
      list={list}
      scrollRef={scroller}
      footer={<QuestionBox chat={chat} />}
    >
      <Notice text={PRACTICE_NOTE} />
    </Page>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: { backgroundColor: palette.page, paddingBottom: SPACE.xs },
  suggestions: { marginTop: SPACE.md },
}));
