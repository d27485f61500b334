import { MAX_GIFT_PICTURES, picturePath, uploadPicture } from '@hometown-tax/contract';
import { useMutation } from '@tanstack/react-query';
import { ArrowLeft, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { upload } from '@/api';
import { Button, FilePicker, Notice, ProgressBar, Section } from '@/parts';
import { useGiftTexts } from './texts';

export const PICTURE_UPLOAD = ['picture'];

type Values = { pictures: string[] };

export function PicturesField(): ReactElement {
  const t = useGiftTexts();
  const { getValues } = useFormContext<Values>();
  const { value: pictures, onChange } = useController<Values, 'pictures'>({ name: 'pictures' }).field;
  const adding = useMutation({
    mutationKey: PICTURE_UPLOAD,
    mutationFn: (file: File) => upload(uploadPicture, {}, file),
    onSuccess: ({ id }) => onChange([...new Set([...getValues('pictures'), id])]),
  });
  const without = (picture: string): string[] => pictures.filter((other) => other !== picture);

  return (
    <Section title={t('pictures')} lead={t('picturesLead', { max: MAX_GIFT_PICTURES })}>
      <ol className="grid grid-cols-3 gap-3 empty:hidden">
        {pictures.map((picture, index) => {
          const place = { number: index + 1 };
          return (
            <li key={picture}>
              <img
                alt={t('picture', place)}
                src={picturePath(picture, 'list')}
                className="aspect-square w-full rounded-tile bg-field object-cover"
              />
              <div className="flex justify-center">
                <Button
                  small
                  tone="quiet"
                  icon={ArrowLeft}
                  aria-label={t('moveEarlier', place)}
                  disabled={index === 0}
                  onClick={() => onChange(without(picture).toSpliced(index - 1, 0, picture))}
                />
                <Button
                  small
                  tone="quiet"
                  icon={Trash2}
                  aria-label={t('removePicture', place)}
                  onClick={() => onChange(without(picture))}
                />
              </div>
            </li>
          );
        })}
      </ol>
      {pictures.length < MAX_GIFT_PICTURES && (
        <FilePicker
          endpoint={uploadPicture}
          label={t('addPicture')}
          hint={t('pictureHint')}
          disabled={adding.isPending}
          onPick={adding.mutate}
        />
      )}
      {adding.isPending && <ProgressBar label={t('uploading')} />}
      {adding.error && <Notice tone="bad">{adding.error.message}</Notice>}
    </Section>
  );
}
