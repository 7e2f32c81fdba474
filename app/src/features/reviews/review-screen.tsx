import { useParams } from '../../navigation/go';
import { Screen } from '../../ui/screen';
import { ReviewDetail } from './review-detail';

export function ReviewScreen() {
  const { reviewId } = useParams('Review');
  return (
    <Screen narrow>
      <ReviewDetail key={reviewId} reviewId={reviewId} />
    </Screen>
  );
}
