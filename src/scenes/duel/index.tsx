export function DuelTab(_props: {roundId: string; isActive: boolean}) {
  return null;
}
