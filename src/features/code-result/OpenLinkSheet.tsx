import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Text } from '@/components/Text';
import type { Link } from '@/domain/codes/payload';
import { useServices } from '@/services/ServicesProvider';
import { useAsyncAction } from '@/store/useAsyncAction';
import { typography } from '@/theme';

import { InsetBox } from './InsetBox';

function getWarning({ host, url, hasCredentials }: Link) {
  if (hasCredentials) {
    return { title: `This link goes to ${host}`, message: 'The text before @ isn’t the website.' };
  }
  if (/(^|\.)xn--/.test(host)) {
    return { title: 'Check the address', message: 'It has letters that can imitate another site.' };
  }
  if (url.startsWith('http:')) {
    return { title: 'This link isn’t encrypted', message: 'Don’t enter private details there.' };
  }
  return null;
}

export function OpenLinkSheet({ link, onClose }: { link: Link; onClose: () => void }) {
  const { system } = useServices();
  const { isRunning, run } = useAsyncAction();
  const warning = getWarning(link);
  const openLink = () =>
    run(
      () => system.openUrl(link.url).finally(onClose),
      'Couldn’t open a browser. You can copy the link instead.',
    );

  return (
    <ConfirmSheet
      title="Open this link?"
      message="It opens in your browser."
      confirmLabel="Open"
      isBusy={isRunning}
      onConfirm={openLink}
      onClose={onClose}
    >
      {warning && <Banner icon="warning-outline" {...warning} />}
      <InsetBox>
        <Text color="secondaryText">
          {link.url.slice(0, link.hostIndex)}
          <Text style={styles.host}>{link.host}</Text>
          {link.url.slice(link.hostIndex + link.host.length)}
        </Text>
      </InsetBox>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  host: { fontFamily: typography.section.fontFamily },
});
