import type { DeviceServices } from '@/device/DeviceServices';

import { presentSheet } from './SystemSheet';

export const shareLink: DeviceServices['shareLink'] = ({ url, title }) =>
  presentSheet(
    'Share',
    <>
      <strong>{title}</strong>
      <input aria-label="Link" readOnly value={url} onFocus={(event) => event.target.select()} />
      <a className="primary" href={url} target="_blank" rel="noreferrer">
        Open link
      </a>
    </>,
  );
