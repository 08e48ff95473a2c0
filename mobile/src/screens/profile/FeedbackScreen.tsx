import type { ReactElement } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import {
  useGetFeedbackMessagesQuery,
  useGetUnsentFeedbackTextQuery,
} from '../../store/feedbackApi';
import { FeedbackForm } from './feedback/FeedbackForm';
import { FeedbackRow } from './feedback/FeedbackRow';

export function FeedbackScreen(): ReactElement {
  const textQuery = useGetUnsentFeedbackTextQuery();
  const messagesQuery = useGetFeedbackMessagesQuery();
  const header = <ScreenHeader title="Feedback" />;

  if (textQuery.data === undefined || !messagesQuery.data) {
    return (
      <Screen header={header}>
        <QueryFallback
          query={textQuery.isError ? textQuery : messagesQuery}
          skeletonHeights={[160, 68, 52]}
        />
      </Screen>
    );
  }

  const newestFirst = [...messagesQuery.data].reverse();
  return (
    <FeedbackForm header={header} initialText={textQuery.data}>
      {newestFirst.length > 0 && (
        <>
          <SectionLabel>Your messages</SectionLabel>
          <ListGroup>
            {newestFirst.map(message => (
              <FeedbackRow key={message.id} message={message} />
            ))}
          </ListGroup>
        </>
      )}
    </FeedbackForm>
  );
}
