@import './base.css';
@import './controls.css';
@import './layout.css';
@import './scoreboard.css';
@import './scorecard.css';
@import './presses.css';
@import './chat.css';
@import './legal.css';
