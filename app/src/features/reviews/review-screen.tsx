import ArrowDown from 'lucide-react-native/icons/arrow-down';

import { useParams, useSetParams } from '../../navigation/go';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { nextUnreplied } from './queries';
import { ReviewDetail } from './review-detail';

export function ReviewScreen() {
  const { reviewId } = useParams('Review');
  const setParams = useSetParams('Review');
  return (
    <Screen narrow key={reviewId}>
      <ReviewDetail reviewId={reviewId}>
        {(review) => {
          const next = nextUnreplied(review);
          return (
            next && (
              <Button
                variant="quiet"
                label="Next unreplied"
                icon={ArrowDown}
                onPress={() => setParams({ reviewId: next.id })}
              />
            )
          );
        }}
      </ReviewDetail>
    </Screen>
  );
}
