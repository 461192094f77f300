import type { KeyboardEvent } from "react";
import type { Role } from "react-native";

type KeyEvent = KeyboardEvent<HTMLElement>;

const DIRECTIONS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};
const RADIOS = "[role=radio]:not([aria-disabled], [inert] *)";

const groupOf = (radio: Element): Element | null => radio.closest("[role=radiogroup]");

/** Only arrows that choose go round: a long list draws just some of its rows. */
function followArrow(event: KeyEvent, chooses: boolean): void {
  const direction = DIRECTIONS[event.key];
  if (!direction || event.altKey || event.ctrlKey || event.metaKey) return;
  event.preventDefault();
  const radios = [...document.querySelectorAll<HTMLElement>(RADIOS)].filter(
    (radio) => groupOf(radio) === groupOf(event.currentTarget),
  );
  const index = radios.indexOf(event.currentTarget) + direction;
  const next = radios[chooses ? (index + radios.length) % radios.length : index];
  next?.focus();
  if (chooses) next.click();
}

/** Props for the keys that `Pressable` leaves out. A group whose arrows choose is one stop for Tab. */
export function browserKeys(role?: Role, isChecked = false, arrowsChoose = false): object {
  if (role !== "radio" && role !== "switch") return {};
  return {
    ...(role === "radio" && arrowsChoose && !isChecked && { tabIndex: -1 }),
    onKeyDown(event: KeyEvent): void {
      if (event.key === " ") event.preventDefault();
      if (role === "radio") followArrow(event, arrowsChoose);
    },
    onKeyUp(event: KeyEvent): void {
      if (event.key === " ") event.currentTarget.click();
    },
  };
}
