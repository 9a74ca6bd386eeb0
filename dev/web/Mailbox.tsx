import { QueryClient, useQuery } from '@tanstack/react-query';
import { useWindowDimensions } from 'react-native';
import { SECOND } from '../../shared/durations';

const MIN_WINDOW_WIDTH = 900;
const queryClient = new QueryClient();

type Mail = Record<'to' | 'subject' | 'text', string>;

export default function Mailbox({ apiUrl }: { apiUrl: string }) {
  const hasRoom = useWindowDimensions().width >= MIN_WINDOW_WIDTH;
  const { data: mails = [] } = useQuery<Mail[]>(
    {
      queryKey: ['mail'],
      queryFn: async () => (await fetch(`${apiUrl}/dev/mail`)).json(),
      refetchInterval: SECOND,
      enabled: hasRoom,
    },
    queryClient,
  );
  return (
    hasRoom && (
      <>
        <h2>Dev mailbox</h2>
        <p>Use any address in the app. No mail is sent: it arrives here.</p>
        {mails.map(({ to, subject, text }, index) => (
          <article key={mails.length - index}>
            <p>To {to}</p>
            <h3>{subject}</h3>
            <p>{text}</p>
          </article>
        ))}
      </>
    )
  );
}
