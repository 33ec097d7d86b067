<style>
  body {
    margin: 0;
  }
  #stage {
    position: fixed;
    inset: 0;
    display: flex;
    overflow: auto;
  }
  canvas {
    flex: none;
    margin: auto;
  }
</style>
<div id="stage" tabindex="0"></div>
