export function ChatTab(_props: {roundId: string; isActive: boolean}) {
  return null;
}
