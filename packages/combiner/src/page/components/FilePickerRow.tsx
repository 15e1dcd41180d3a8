import type { ReactNode } from 'react';

interface Props {
  label: string;
  isMultiple?: boolean;
  onPick: (files: File[]) => void;
}

export function FilePickerRow({ label, isMultiple, onPick }: Props): ReactNode {
  return (
    <label className="row action">
      {label}
      <input
        type="file"
        className="visually-hidden"
        multiple={isMultiple}
        onChange={({ target }) => {
          onPick(Array.from(target.files ?? []));
          // Otherwise picking the same file again fires no event.
          target.value = '';
        }}
      />
    </label>
  );
}
