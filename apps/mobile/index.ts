import "./native/start";
