@import './page.css';
@import './slide.css';
@import './controls.css';
