import { type ReactNode, useState } from 'react';
import type { DragProps } from './drag.tsx';
import { RADIUS, useColors } from './theme.ts';

export function Drag({ kind, carries, onDrop, children }: DragProps): ReactNode {
  const { accent } = useColors();
  const [isOver, setOver] = useState(false);
  // A drag that begins in a field selects its text.
  const [isInField, setInField] = useState(false);
  const type = `application/x-coached-${kind}`;
  return (
    <div
      role="presentation"
      draggable={carries !== undefined && !isInField}
      style={{
        display: 'flex',
        flexDirection: 'column',
        flexGrow: 1,
        borderRadius: RADIUS.control,
        outline: isOver ? `2px solid ${accent}` : undefined,
        cursor: carries && 'grab',
      }}
      onPointerDown={({ target }) => setInField(target instanceof HTMLInputElement)}
      onDragStart={(event) =>
        event.target === event.currentTarget && event.dataTransfer.setData(type, carries ?? '')
      }
      onDragOver={(event) => {
        if (!onDrop || !event.dataTransfer.types.includes(type)) return;
        event.preventDefault();
        setOver(true);
      }}
      onDragLeave={() => setOver(false)}
      onDrop={(event) => {
        setOver(false);
        if (event.dataTransfer.types.includes(type)) onDrop?.(event.dataTransfer.getData(type));
      }}
    >
      {children}
    </div>
  );
}
