import { render, screen } from "@testing-library/react-native";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { useLive } from "@/store/live";
import { Readout } from "../Readout";

test.each([
  [0, "D4 293.7 Hz · String 3 Fret 7"],
  [24, "D4 297.8 Hz · String 3 Fret 7"],
  [26, "D4 298.1 Hz · String 3 Bend ¼"],
  [74, "D♯4 306.5 Hz · String 3 Bend ¼"],
  [90, "D♯4 309.3 Hz · String 3 Bend ½"],
  [110, "D♯4 312.9 Hz · String 3 Bend ½"],
  [140, "D♯4 318.4 Hz · String 3 Bend ¾"],
  [180, "E4 325.8 Hz · String 3 Bend full"],
  [200, "E4 329.6 Hz · String 3 Bend full"],
])("a bend of %i cents reads %s", (bendCents, text) => {
  useLive.setState({ lastNote: { midi: 62, string: 3, fret: 7 }, bendCents });
  render(<Readout neck={STANDARD_GUITAR} overlay={null} stacked={false} />);
  expect(screen.getByTestId("readout")).toHaveTextContent(text);
});
