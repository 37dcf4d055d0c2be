import { useAnnouncement } from "../hooks/useAnnouncement";
import Notice from "./Notice";

/** Shows and announces `message`; renders nothing without one. */
export default function FormError({ message }) {
  useAnnouncement(message);
  return message ? <Notice tone="danger" message={message} /> : null;
}
