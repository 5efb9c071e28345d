export function StreamTab(_props: {roundId: string; isActive: boolean}) {
  return null;
}
