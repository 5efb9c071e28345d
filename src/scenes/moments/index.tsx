export function MomentsTab(_props: {roundId: string; isActive: boolean}) {
  return null;
}
