import type { ReactElement } from 'react';

import { SegmentedControl, type SegmentOption } from '../../../components/SegmentedControl';
import { TextField } from '../../../components/TextField';
import {
  MAX_MESSAGE_LENGTH,
  type Postcard,
  type PostcardSide,
} from '../../../domain/postcard/postcard';
import { MAX_CAPTION_LENGTH } from '../../../domain/records';
import { StyleControl } from '../StyleControl';

const SIDE_OPTIONS: SegmentOption<PostcardSide>[] = [
  { value: 'front', label: 'Front' },
  { value: 'back', label: 'Back' },
  { value: 'both', label: 'Both sides' },
];

interface PostcardControlsProps {
  postcard: Postcard;
  onChange: (changes: Partial<Postcard>) => void;
}

export function PostcardOptions({ postcard, onChange }: PostcardControlsProps): ReactElement {
  return (
    <>
      <SegmentedControl
        label="Side"
        options={SIDE_OPTIONS}
        value={postcard.side}
        onChange={side => onChange({ side })}
      />
      {postcard.side !== 'back' && (
        <StyleControl value={postcard.style} onChange={style => onChange({ style })} />
      )}
    </>
  );
}

export function PostcardTextFields({ postcard, onChange }: PostcardControlsProps): ReactElement {
  return (
    <>
      <TextField
        label="Caption"
        placeholder="Add a greeting"
        value={postcard.caption}
        maxLength={MAX_CAPTION_LENGTH}
        onChangeText={caption => onChange({ caption })}
      />
      {postcard.side !== 'front' && (
        <TextField
          label="Message"
          placeholder="Dear…"
          value={postcard.message}
          maxLength={MAX_MESSAGE_LENGTH}
          multiline
          onChangeText={message => onChange({ message })}
        />
      )}
    </>
  );
}
