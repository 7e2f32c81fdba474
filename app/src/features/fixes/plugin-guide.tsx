import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';

import { queryClient } from '../../platform/query-cache';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ExternalLink } from '../../ui/external-link';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useWrite } from '../../ui/use-write';
import { api } from './queries';

/** Walks through the plugin's installation, and goes away by itself once the plugin is active. */
export function PluginGuide({ siteId, endpoint }: { siteId: string; endpoint: string }) {
  const download = useWrite(() => api.download('GET /cms/wordpress-plugin'), { refresh: false });
  useQuery({
    queryKey: ['watch for the plugin', siteId],
    async queryFn() {
      const { status } = await api('POST /sites/{siteId}/cms/test', { params: { siteId } });
      if (status !== 'needsPlugin')
        void queryClient.invalidateQueries({}, { cancelRefetch: false });
      return status;
    },
    enabled: useIsFocused(),
    refetchInterval: 8000,
    refetchOnWindowFocus: 'always',
    meta: { persist: false },
  });
  return (
    <Card
      title="Add the connector plugin"
      subtitle="It shows your fixes without editing any post, alongside any SEO plugin."
    >
      <Text>1. Download the plugin. Leave it zipped.</Text>
      <Row>
        <Button
          write
          variant="primary"
          icon={Download}
          label="Download plugin"
          busy={download.isPending}
          onPress={download.mutate}
        />
      </Row>
      <Text>2. In WordPress, upload the zip under Plugins, Add New.</Text>
      <ExternalLink
        url={`${endpoint}/wp-admin/plugin-install.php?tab=upload`}
        label="Open the upload page"
      />
      <Text>3. Choose Activate. This screen notices within seconds.</Text>
    </Card>
  );
}
