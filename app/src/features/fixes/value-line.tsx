import { Fact } from '../sites/rule-card';

/** A labelled value of a page, which may be missing. */
export const ValueLine = ({ label, value }: { label: string; value: string | null }) => (
  <Fact label={label}>{value ?? 'None'}</Fact>
);
