export function createStarterScript(className: string): string {
  return `using Glowsmith;

public class ${className} : Script
{
    // Public fields appear in the inspector.
    public float turnSpeed = 90f;

    public override void Start()
    {
        Game.Log($"{Element.Name} is ready");
    }

    public override void Update(float deltaTime)
    {
        Element.RotateBy(turnSpeed * deltaTime);
    }
}
`;
}
