import { engine } from "@/audio";
import { Player } from "./player";

export const player = new Player(engine);
