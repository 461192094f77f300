import type { ReactElement } from "react";
import { Dialog } from "../Dialog";
import { Label } from "../Label";
import { Pill } from "../Pill";

interface Props {
  title: string;
  message: string;
  cancelName: string;
  confirmName: string;
  onCancel(): void;
  onConfirm(): void;
}

/** Asks before something is lost. */
export function ConfirmDialog(props: Props): ReactElement {
  return (
    <Dialog
      title={props.title}
      isQuestion
      onDismiss={props.onCancel}
      actions={
        <>
          <Pill name={props.cancelName} onPress={props.onCancel} />
          <Pill name={props.confirmName} look="danger" onPress={props.onConfirm} />
        </>
      }
    >
      <Label tone="subtle">{props.message}</Label>
    </Dialog>
  );
}
