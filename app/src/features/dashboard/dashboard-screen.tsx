import { Slot } from '../../navigation/slot';
import { Screen } from '../../ui/screen';

export const DashboardScreen = () => (
  <Screen title="Dashboard" actions={<Slot name="dashboardAction" />}>
    <Slot name="dashboardTop" />
    <Slot name="dashboardBottom" />
  </Screen>
);
