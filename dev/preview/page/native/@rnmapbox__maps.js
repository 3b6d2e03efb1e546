// The preview has no Mapbox token, so it draws the bundled globe and never calls this.
export default {};
